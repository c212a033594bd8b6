// Each variant has its own application id, so that all three can be installed together.
const VARIANTS = {
	development: { name: "Codetile Dev", packageSuffix: ".dev" },
	preview: { name: "Codetile Preview", packageSuffix: ".preview" },
	production: { name: "Codetile", packageSuffix: "" },
};

module.exports = ({ config }) => {
	const variantName = process.env.APP_VARIANT ?? "production";
	const variant = VARIANTS[variantName];
	if (!variant) {
		const variantNames = Object.keys(VARIANTS).join(", ");
		throw new Error(`APP_VARIANT must be one of ${variantNames}, received ${variantName}`);
	}
	const isDevelopment = variantName === "development";
	return {
		...config,
		name: variant.name,
		android: { ...config.android, package: config.android.package + variant.packageSuffix },
		plugins: [
			...config.plugins,
			// Only the development client needs a URL scheme.
			["expo-dev-client", { addGeneratedScheme: isDevelopment }],
			// Only emulators need the x86 libraries.
			...(isDevelopment ? [] : ["./plugins/withArmArchitectures"]),
		],
	};
};
