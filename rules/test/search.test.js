import assert from "node:assert/strict";
import { test } from "node:test";
import { matchesSearch } from "#rules/search";

const finds = (search, name) => matchesSearch(search, { names: [name] });

test("words are found in any order, whole or in part, and every one is needed", () => {
  for (const search of ["Ramesh Patil", "Patil Ramesh", "patil,ramesh", "R.K. Patil", "mesh pat"]) {
    assert.ok(finds(search, "Ramesh Kumar Patil"), search);
  }
  assert.ok(finds("Shree Realty", "Shree Ganesh Realty"));
  assert.ok(finds("Shah and Sons", "Shah & Sons"));
  assert.ok(!finds("Ramesh Joshi", "Ramesh Kumar Patil"));
  assert.ok(!finds("anita", "Rajani Tandon"));
});

const SAME = {
  punctuation: [
    ["D'Souza", "D’Souza", "DSouza", "D Souza", "Dʼsouza", "D`Souza", "D´Souza", "D. Souza"],
    ["De Souza", "DeSouza", "De-Souza"],
    ["Om Prakash Al Hasan", "Omprakash Al-Hasan"],
    ["S.K. Realty", "SK Realty", "S K Realty", "S. K. Realty"],
    ["M/s. Om (India) Pvt. Ltd.", "Ms Om India Pvt Ltd"],
    ["Rao-Kulkarni", "Rao – Kulkarni", "Rao Kulkarni"],
  ],
  accents: [
    ["José", "jose", "Jose\u0301", "ＪＯＳＥ"],
    ["Kṛṣṇa", "Krsna"],
    ["Søren Weiß", "Soren Weiss"],
  ],
  digits: [["Plot 12", "Plot १२", "Plot ১২", "Plot ௧௨", "Plot ۱۲"]],
  nuktas: [
    ["\u095bोया", "ज\u093cोया", "जोया"],
    ["রা\u09df", "রায\u09bc"],
    ["\u0a36ਰਮਾ", "ਸ\u0a3cਰਮਾ", "ਸਰਮਾ"],
  ],
  joiners: [
    ["लक्ष्मी", "लक्\u200dष्मी", "लक्\u200cष्मी"],
    ["सु\u0931्या", "सुर्\u200dया"],
    ["শর\u09ce", "শরত্\u200d"],
  ],
  chillus: [
    ["മോഹ\u0d7b", "മോഹന്\u200d", "മോഹന്"],
    ["നായ\u0d7c", "നായര്\u200d"],
    ["ആന്റണി", "ആ\u0d7bറണി", "ആ\u0d7b\u0d4dറണി"],
  ],
  nasals: [
    ["चाँदनी", "चांदनी"],
    ["चन्द्रकान्त", "चंद्रकांत", "चन्द्रकांत"],
    ["सम्पत", "संपत"],
    ["সঙ্গীতা", "সংগীতা"],
    ["ਸਿ\u0a70ਘ", "ਸਿ\u0a02ਘ"],
    ["రామ్", "రాం"],
  ],
  "vowels in parts": [
    ["க\u0bcbபால்", "க\u0bc7\u0bbeபால்"],
    ["ঘ\u09cbষ", "ঘ\u09c7\u09beষ"],
    ["म\u094bहन", "म\u093e\u0947हन"],
    ["\u0913म", "\u0905\u093e\u0947म", "\u0905\u094bम"],
    ["ഗ\u0d4cരി", "ഗ\u0d57രി", "ഗ\u0d46\u0d57രി"],
    ["ಗ\u0ccbಪಾಲ", "ಗ\u0cc6\u0cc2\u0cd5ಪಾಲ"],
  ],
  "other letters": [
    ["ஸ்ரீதர்", "ஶ்ரீதர்"],
    ["বৰুৱা", "বরুবা"],
    ["عل\u064a", "عل\u06cc"],
  ],
};

for (const [kind, groups] of Object.entries(SAME)) {
  test(`spellings that differ in ${kind} find each other`, () => {
    for (const group of groups) {
      for (const name of group) {
        for (const search of group) assert.ok(finds(search, name), `${search} in ${name}`);
      }
    }
  });
}

test("vowel signs tell names apart", () => {
  const pairs = [
    ["रमा", "रीमा"],
    ["कमल", "कोमल"],
    ["सुनील", "सोनल"],
    ["மாலா", "மீலா"],
    ["கெ", "கொ"],
    ["রানা", "রিনা"],
  ];
  for (const [search, name] of pairs) assert.ok(!finds(search, name), `${search} in ${name}`);
});

test("a name is found at every stage of typing it", () => {
  for (const name of ["आनन्द शर्मा", "മോഹൻലാൽ", "Anne-Marie D’Souza", "ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ"]) {
    for (let end = 1; end <= name.length; end++) assert.ok(finds(name.slice(0, end), name), name);
  }
});

test("part of a phone is found however it is dialled, with or without a name", () => {
  const record = { names: ["Ramesh Patil", null], phones: ["+919876543210"] };
  const found = ["098765-432", "+91 98765", "0091 98765 4", "(0) 98765", "+91 (0) 987", "43 210"];
  for (const search of [...found, "९८७६५", "091-9876543210", "patil 98765 432", "3210 Ramesh"]) {
    assert.ok(matchesSearch(search, record), search);
  }
  for (const search of ["43210 98765", "0543", "0091", "joshi 98765"]) {
    assert.ok(!matchesSearch(search, record), search);
  }
});

test("three characters of a code find it", () => {
  const record = { names: ["Ramesh"], codes: ["K7M43Q"] };
  for (const search of ["K7M", "43q", "k7m-4", "M–43", "K 7 M 4 3 Q", "K७M", "ramesh 43Q"]) {
    assert.ok(matchesSearch(search, record), search);
  }
  for (const search of ["k", "K7N", "joshi 43Q"]) assert.ok(!matchesSearch(search, record), search);
});

test("a blank search finds everything, and punctuation alone is no wildcard", () => {
  for (const search of ["", " ", undefined]) assert.ok(finds(search, "Ramesh"));
  for (const search of ["%", "_", "\\", '"', "*"]) {
    assert.ok(!finds(search, "Ramesh") && finds(search, `Ram${search}esh`), search);
  }
});
