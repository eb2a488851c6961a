const { colors } = require("./src/constants/tokens.json");

module.exports = {
  content: ["./App.js", "./src/**/*.js"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: { extend: { colors } },
};
