import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { CardSeed } from "@/domain/cards/cardInput";
import type { IncomingFile } from "@/services/appServices";
import { useServices, useStores } from "@/stores/AppContext";
import { type FileContents, type ReadFailure, readImport } from "./readImport";
import { createReview, isSingleCard, type Review } from "./review";

export type ImportState =
	| { step: "reading"; page?: { done: number; total: number } }
	| { step: "failure"; failure: ReadFailure }
	| { step: "review"; review: Review };

export type ImportFlowOptions = {
	/** Opens the file that another app shared. Without it, the user picks one. */
	openSharedFile?(): Promise<IncomingFile>;
	onSingleCard(seed: CardSeed): void;
	onClose(): void;
};

/** Takes a file from the picker or a share, as far as its review or its editor. It stores nothing. */
export function useImportFlow({ openSharedFile, onSingleCard, onClose }: ImportFlowOptions) {
	const { t, i18n } = useTranslation();
	const services = useServices();
	const stores = useStores();
	const [state, setState] = useState<ImportState>({ step: "reading" });
	const [abortController] = useState(() => new AbortController());
	const { signal } = abortController;

	function showContents(contents: FileContents) {
		const { defaultFg, defaultBg } = stores.settings.getState().settings;
		const review = createReview(contents, stores.cards.getState().cards, {
			fgColor: defaultFg,
			bgColor: defaultBg,
			createId: services.system.createUuid,
			createName: (index) => t("import.defaultName", { position: index + 1 }),
		});
		const [card] = contents.cards;
		if (card && isSingleCard(review)) onSingleCard(card);
		else setState({ step: "review", review });
	}

	async function readFile(openFile: () => Promise<IncomingFile | null>, openFailure: ReadFailure) {
		setState({ step: "reading" });
		const file = await openFile().catch(() => openFailure);
		if (file === null) return onClose();
		if (typeof file === "string") return setState({ step: "failure", failure: file });
		const result = await readImport(file, {
			scanner: services.scanner,
			signal,
			onProgress: (done, total) => setState({ step: "reading", page: { done, total } }),
			language: i18n.language,
			labels: t("import.details", { returnObjects: true }),
		});
		if (signal.aborted) return;
		if ("failure" in result) setState({ step: "failure", failure: result.failure });
		else showContents(result);
	}

	const pickFile = () => readFile(() => services.files.pickFile(), "pickerFailed");
	const startReading = useEffectEvent(() =>
		openSharedFile ? readFile(openSharedFile, "unreadable") : pickFile(),
	);
	useEffect(() => {
		startReading();
		return () => abortController.abort();
	}, [abortController]);

	return { state, pickFile };
}
