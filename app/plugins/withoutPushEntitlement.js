const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications adds this by being installed. The app uses it only to ask permission.
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults["aps-environment"];
    return project;
  });
