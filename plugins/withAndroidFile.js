const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Writes `contents` to `relativePath` under android/app/src during prebuild. */
module.exports = function withAndroidFile(config, relativePath, contents) {
	return withDangerousMod(config, [
		"android",
		(modConfig) => {
			const filePath = path.join(modConfig.modRequest.platformProjectRoot, "app/src", relativePath);
			mkdirSync(path.dirname(filePath), { recursive: true });
			writeFileSync(filePath, contents);
			return modConfig;
		},
	]);
};
