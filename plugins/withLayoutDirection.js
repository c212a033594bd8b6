const withAndroidFile = require("./withAndroidFile");

/** expo-localization passes these two strings to React Native before JavaScript starts. */
function createResources(isRightToLeft) {
	return `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:ignore="MissingTranslation">
  <string name="ExpoLocalization_supportsRTL">${isRightToLeft}</string>
  <string name="ExpoLocalization_forcesRTL">${isRightToLeft}</string>
</resources>
`;
}

/**
 * Mirrors the layout exactly when Android picks one of `rightToLeftLanguages` for the app, so the
 * English fallback on a Hebrew phone is not mirrored. expo-localization's `supportsRTL` option is
 * not enough, because React Native 0.86 never detects a right-to-left locale:
 * github.com/react/react-native/issues/54938.
 */
module.exports = function withLayoutDirection(config, { rightToLeftLanguages }) {
	return rightToLeftLanguages.reduce(
		(previousConfig, language) =>
			withAndroidFile(
				previousConfig,
				`main/res/values-${language}/layout_direction.xml`,
				createResources(true),
			),
		withAndroidFile(config, "main/res/values/layout_direction.xml", createResources(false)),
	);
};
