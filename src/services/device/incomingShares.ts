import { loadDocumentsModule } from "@modules/documents";
import type { IncomingShares } from "../appServices";
import { copyIncomingFile } from "./temporaryFiles";

/** expo-sharing lacks Open with, and receives a share again when its task is restored. */
export const deviceIncomingShares: IncomingShares = {
	consumeShare() {
		const share = loadDocumentsModule().consumeShare();
		if (!share) return null;
		return "text" in share
			? { kind: "text", text: share.text }
			: { kind: "file", open: () => copyIncomingFile(share.uri) };
	},
	subscribe(listener) {
		const subscription = loadDocumentsModule().addListener("onShareReceived", listener);
		return () => subscription.remove();
	},
};
