import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { sharing } from "../sharing";

jest.mock("expo-sharing");

const FILE = { uri: "file:///cache/Table.png", fileName: "Table.png", mimeType: "image/png" };

test("shares a file with its type for both platforms", async () => {
  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, {
    dialogTitle: "Table.png",
    mimeType: "image/png",
    UTI: "public.png",
  });
});

test("rejects if the share sheet cannot open", async () => {
  shareAsync.mockRejectedValueOnce(new Error("Sharing in progress"));

  await expect(sharing.shareFile(FILE)).rejects.toThrow("Sharing in progress");
});

test("shares text as a message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText("Ben pays Anna €1.00");

  expect(share).toHaveBeenCalledWith({ message: "Ben pays Anna €1.00" });
});
