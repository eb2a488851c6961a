import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { withPlainDigits } from "./text.js";

const INDIAN_MOBILE = /^\+91[6-9]\d{9}$/;

/** The number in E.164, or null. Without a country code it is read as Indian. */
export const normalisePhone = (typed) => {
  const text = withPlainDigits(typed).replace(/\s+/g, " ").trim();
  // "(+91) 98765 43210" is common on visiting cards.
  const number = parsePhoneNumberFromString(text.replace(/^\(\+(\d+)\)/, "+$1"), {
    defaultCountry: "IN",
    extract: false,
  });
  if (!number?.isPossible()) return null;
  // The library also allows India's toll-free lengths, which would let a missed digit through.
  if (number.countryCallingCode === "91" && number.nationalNumber.length !== 10) return null;
  return number.number;
};

export const isIndianMobile = (phone) => INDIAN_MOBILE.test(phone);

/** `+91 98765 43210` */
export const formatPhone = (phone) =>
  isIndianMobile(phone)
    ? `+91 ${phone.slice(3, 8)} ${phone.slice(8)}`
    : (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);

/** A contact's numbers, each once however it was saved. One that is no number stays as typed. */
export const distinctPhones = (saved) => {
  const shown = saved.map((typed) => {
    const phone = normalisePhone(typed);
    return phone ? formatPhone(phone) : typed.trim();
  });
  return [...new Set(shown)].filter(Boolean);
};
