// Run after adding, removing or updating a dependency.
import { writeFileSync } from "node:fs";
import { exportAndroidBundle, runPackageCommand } from "../native-tests/expo";
import { CREDITS_PATH, createCredits } from "./credits/createCredits";

writeFileSync(CREDITS_PATH, JSON.stringify(createCredits(exportAndroidBundle().sourcePaths)));
runPackageCommand(["biome", "format", "--write", CREDITS_PATH]);
