const frontendConfig = require("@cuebrief/frontend/app.json");

// The frontend's config, with its asset paths made relative to this directory.
module.exports = JSON.parse(
    JSON.stringify(frontendConfig).replaceAll("./assets/", "../../frontend/assets/"),
);
