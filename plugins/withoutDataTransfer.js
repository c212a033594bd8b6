const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFile = require("./withAndroidFile");

const exclusions = ["root", "file", "database", "sharedpref", "external"]
	.map((domain) => `    <exclude domain="${domain}" path="." />`)
	.join("\n");

const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, allowBackup="false" does not stop device-to-device transfer; these rules do. */
module.exports = function withoutDataTransfer(config) {
	const configWithRules = withAndroidFile(config, "main/res/xml/data_extraction_rules.xml", rules);
	return withAndroidManifest(configWithRules, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
		return modConfig;
	});
};
