import { createAnnouncementStore } from "./announcementStore";

it("delivers an announcement once", () => {
	const { announce, consumeAnnouncement } = createAnnouncementStore().getState();

	announce("purchased");

	expect([consumeAnnouncement(), consumeAnnouncement()]).toEqual(["purchased", null]);
});
