// Regenerates android/ for one variant, builds it with the local Android SDK, and installs it.
const { execFileSync } = require("node:child_process");

const variant = process.argv[2];

function runExpo(...commandArguments) {
	execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
		stdio: "inherit",
		env: { ...process.env, APP_VARIANT: variant },
	});
}

runExpo("prebuild", "--platform", "android", "--clean", "--no-install");
// Without --no-bundler, Expo would serve the production entry in place of `npm run dev`.
runExpo(
	"run:android",
	"--no-bundler",
	"--variant",
	variant === "development" ? "debug" : "release",
);
