import { ErrorLog } from "@/core/errorLog";
import { deviceStorage } from "@/core/storage/deviceStorage";
import { JsonFolder } from "@/core/storage/jsonFolder";

const errorLog = new ErrorLog(new JsonFolder(deviceStorage, "device"));

export const logError = (during: string, error: unknown): void => void errorLog.add(during, error);
