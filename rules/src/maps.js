const SEARCH_FOR = {
  android: "geo:0,0?q=",
  ios: "https://maps.apple.com/?q=",
  web: "https://www.google.com/maps/search/?api=1&query=",
};

/** Shows an address in the maps app of `android`, `ios` or `web`. */
export const mapsLinkTo = (address, system) => SEARCH_FOR[system] + encodeURIComponent(address);
