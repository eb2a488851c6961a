/** A new member of staff with only these duties, signed in. */
export const hire = async (business, duties, projectIds) => {
  const person = { name: `Staff of ${duties.join(" and ")}`, phone: business.newPhone() };
  await business.staff.ok.post("/staff", { ...person, duties, projectIds });
  return business.signIn(person.phone);
};
