// Invented particulars for a certificate. The numbers only follow the shapes that states use.
import { addDays, addYears, format } from "date-fns";

const NUMBERS = [
  ["Maharashtra", "A5####0#####"],
  ["Uttar Pradesh", "UPRERAAGT#####"],
  ["Karnataka", "PRM/KA/RERA/12##/###/AG/######/00####"],
  ["Telangana", "A0##0000####"],
  ["Haryana", "HRERA-PKL-REA-####-202#"],
  ["Haryana", "RC/HARERA/GGM/####/###/202#/##"],
  ["Gujarat", "AG/GJ/SURAT/SURAT CITY/SUDA/AA#####/######R1"],
  ["Rajasthan", "RAJ/A/202#/####"],
  ["Tamil Nadu", "TN/Agent/0###/202#"],
  ["Delhi", "DLRERA202#A0###"],
  ["Punjab", "PBRERA-SAS##-REA####"],
  ["West Bengal", "WBRERA/A/KOL/202#/000###"],
  ["Kerala", "K-RERA/AG/0###/202#"],
  ["Madhya Pradesh", "A-IND-2#-####"],
  ["Goa", "AGGO0#2#0###"],
  ["Bihar", "BRERAA0####/##/A-###/202#"],
  ["Chhattisgarh", "CGRERA######A000###"],
  ["Odisha", "RA/##/202#/00###"],
];
const DATES = [
  "dd/MM/yyyy",
  "dd/MM/yyyy",
  "dd-MM-yyyy",
  "dd.MM.yyyy",
  "dd-MMM-yyyy",
  "d MMMM yyyy",
  "do MMMM, yyyy",
  "MMMM d, yyyy",
];
const FIRST = [
  "Lotus",
  "Indigo",
  "Quill",
  "Shri Vinayak",
  "Blue Heron",
  "Juniper",
  "Orchid & Oak",
  "Illam",
  "R. K. Zenith",
  "Mango Grove",
];
const SECOND = ["Realty", "Estates", "Property Advisors", "Realtors", "Infra Consultants", "Homes"];
const FORMS = ["", "", " LLP", " Pvt. Ltd.", " Private Limited", " & Co."];
const GIVEN = ["Ishaan", "Meenal", "Farida", "Gurpreet", "Venkatesh", "Olivia", "K. Lalitha"];
const FAMILY = ["Namuna", "Udaharan", "Maadiri", "Kalpit"];

export const inventFacts = ({ pick, below }, given = {}) => {
  const fill = (shape) => shape.replace(/#/g, () => below(10));
  const [state, shape] = pick(NUMBERS);
  const pattern = pick(DATES);
  const person = () => `${pick(GIVEN)} ${pick(FAMILY)}`;
  const isPerson = !given.holderName && below(4) === 0;
  const name = isPerson ? person() : `${pick(FIRST)} Sample ${pick(SECOND)}${pick(FORMS)}`;
  const end = given.reraExpiry
    ? new Date(`${given.reraExpiry}T12:00`)
    : new Date(2028 + below(5), below(12), 1 + below(28));
  const start = addDays(addYears(end, -5), below(2));
  return {
    state,
    isPerson,
    number: given.reraNumber ?? fill(shape),
    name: given.holderName ?? (below(3) === 0 ? name.toUpperCase() : name),
    ...{ from: format(start, pattern), to: format(end, pattern) },
    signed: format(addDays(start, below(9)), pattern),
    ...{ father: person(), officer: person() },
    address: fill("Shop ##, Sample Road, Sample Nagar, Pin 4#####"),
    ...{ application: fill("APP/####/######"), pan: fill("ABCFE####F"), phone: fill("90000#####") },
  };
};
