const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** React Native's Gradle plugin also applies this property to prebuilt libraries, such as ML Kit's. */
module.exports = function withArmArchitectures(config) {
	return withGradleProperties(config, (modConfig) => {
		modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			modConfig.modResults,
			"reactNativeArchitectures",
			"armeabi-v7a,arm64-v8a",
		);
		return modConfig;
	});
};
