const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

/** Some vendors force dark mode on every app, which inverts a code's colours. */
module.exports = function withoutForcedDarkMode(config) {
	return withAndroidStyles(config, (modConfig) => {
		modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
			add: true,
			parent: AndroidConfig.Styles.getAppThemeGroup(),
			name: "android:forceDarkAllowed",
			value: "false",
			targetApi: "29",
		});
		return modConfig;
	});
};
