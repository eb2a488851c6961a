export const openCalendarFile = async (name, text) => {
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement("a"), { href, download: name }).click();
};
