import { notificationState } from "@test/expoNotifications";
import { listScheduledTitles, resetNotifications, tapNotification } from "@test/notifications";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import config from "../../../app.config";
import { expoNotificationCenter } from "./expoNotificationCenter";

const [, { defaultChannel }] = config.plugins.find(([name]) => name === "expo-notifications");

function createReminder(title: string) {
  const triggerAt = new Date("2027-06-12T15:30:00Z");
  return { title, body: "Table at 19:30", url: "meltem://bookings/1", triggerAt };
}

beforeEach(() => {
  jest.clearAllMocks();
  resetNotifications();
});

test.each([
  ["undetermined", "requestable"],
  ["granted", "granted"],
  ["denied", "blocked"],
])("the system permission %s reads as %s", async (permission, expected) => {
  resetNotifications({ permission });

  expect(await expoNotificationCenter.getPermission()).toBe(expected);
});

test("only Android creates a channel, which is the manifest's default", async () => {
  await expoNotificationCenter.configureDisplay("Bookings");

  const channel = { name: "Bookings", importance: Notifications.AndroidImportance.HIGH };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [[defaultChannel, channel]], ios: [] }),
  );
});

test("a notification shows as a banner while the app is open", async () => {
  await expoNotificationCenter.configureDisplay("Bookings");

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("a reminder is scheduled for its instant, in the channel, with its link", async () => {
  const reminder = createReminder("Dinner");

  await expoNotificationCenter.replaceReminders([reminder]);

  expect(notificationState.scheduled).toEqual([
    {
      content: { title: "Dinner", body: reminder.body, sound: true, data: { url: reminder.url } },
      trigger: { type: "date", date: reminder.triggerAt, channelId: defaultChannel },
    },
  ]);
});

test("of two concurrent replacements, only the later one's reminders remain", async () => {
  await Promise.all([
    expoNotificationCenter.replaceReminders([createReminder("Lunch")]),
    expoNotificationCenter.replaceReminders([createReminder("Dinner")]),
  ]);

  expect(listScheduledTitles()).toEqual(["Dinner"]);
});

test("a failed replacement does not block the next one", async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Scheduling failed"));
  await expect(
    expoNotificationCenter.replaceReminders([createReminder("Lunch")]),
  ).rejects.toThrow();

  await expoNotificationCenter.replaceReminders([createReminder("Dinner")]);

  expect(listScheduledTitles()).toEqual(["Dinner"]);
});

test("the launch link is returned once", () => {
  resetNotifications({ launchUrl: "meltem://enquiries" });

  expect(expoNotificationCenter.consumeLaunchUrl()).toBe("meltem://enquiries");
  expect(expoNotificationCenter.consumeLaunchUrl()).toBeNull();
});

test.each([null, {}, { url: 5 }])(
  "a tap on a notification with the data %j opens no link",
  data => {
    const handler = jest.fn();
    const unsubscribe = expoNotificationCenter.onOpen(handler);

    tapNotification(data);

    unsubscribe();
    expect(handler).not.toHaveBeenCalled();
  },
);
