const { withAndroidManifest } = require("expo/config-plugins");

/** The CAMERA permission makes the Play Store require both, unless the manifest says otherwise. */
const IMPLIED_FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

module.exports = function withOptionalCamera(config) {
	return withAndroidManifest(config, (modConfig) => {
		const { manifest } = modConfig.modResults;
		const otherFeatures = (manifest["uses-feature"] ?? []).filter(
			(feature) => !IMPLIED_FEATURES.includes(feature.$["android:name"]),
		);
		const optionalFeatures = IMPLIED_FEATURES.map((name) => ({
			$: { "android:name": name, "android:required": "false" },
		}));
		manifest["uses-feature"] = [...otherFeatures, ...optionalFeatures];
		return modConfig;
	});
};
