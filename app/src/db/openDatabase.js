import { openDatabaseAsync } from "expo-sqlite";

export const openDatabase = () => openDatabaseAsync("mountain-rescue.db");
