const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module is evaluated on first use, so a widget tap does not wait for the encoders or the sheets.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
