import { CONFIGURATION_COMPONENT_NAME, type ConfigurationProps } from "@modules/code-widget";
import { registerRootComponent } from "expo";
import type { ComponentType } from "react";
import { AppRegistry } from "react-native";
import type { AppServices } from "@/services/appServices";
import { ConfigurationRoot } from "./ConfigurationRoot";
import { MainRoot } from "./MainRoot";
import { type AppRuntime, createAppRuntime } from "./runtime";

/** Registers the roots of MainActivity and WidgetConfigurationActivity, on one shared runtime. */
export function registerRoots(
	services: AppServices,
	Root: ComponentType<{ runtime: AppRuntime }> = MainRoot,
): void {
	const runtime = createAppRuntime(services);
	registerRootComponent(() => <Root runtime={runtime} />);
	AppRegistry.registerComponent(CONFIGURATION_COMPONENT_NAME, () => (props: ConfigurationProps) => (
		<ConfigurationRoot runtime={runtime} {...props} />
	));
}
