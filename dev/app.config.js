// Expo has one entry file per project, so the development entry is a second, minimal project.
const { name, slug, version, platforms, android, experiments } = require("../app.json").expo;

module.exports = {
	name,
	slug,
	version,
	experiments,
	platforms: [...platforms, "web"],
	android: { package: `${android.package}.dev` },
};
