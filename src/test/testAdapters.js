import { Database } from 'node-sqlite3-wasm';

import { createBackgroundTask } from '../../dev/fakes/backgroundTask';
import { createNotifications } from '../../dev/fakes/notifications';
import { createSqliteAdapter } from './sqliteAdapter';

let connection;

function createDatabase() {
  connection?.close();
  connection = new Database();
  return createSqliteAdapter(connection);
}

function createFileSystem() {
  const files = new Map();
  const listPaths = (directory) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  async function storeFile(path) {
    files.set(path, { uri: `file:/${path}`, size: 1 });
    return files.get(path);
  }
  return {
    createUploadPart: async ({ uri }) => uri,
    findFile: async (path) => files.get(path) ?? null,
    downloadFile: jest.fn((url, path) => storeFile(path)),
    writeBase64File: (path) => storeFile(path),
    moveFile: jest.fn((sourceUri, path) => storeFile(path)),
    deleteTemporaryFiles: jest.fn(),
    copyFile: jest.fn((sourceUri, path) => storeFile(path)),
    getDirectorySize: async (directory) => listPaths(directory).length,
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => files.delete(path)),
  };
}

/** In-memory adapters. A test reaches the mocks through `adapters`, and can install its own. */
export function createTestAdapters() {
  const secrets = new Map();
  return {
    apiUrl: 'https://docs.example.com',
    backgroundTask: createBackgroundTask(),
    crashReporter: { reportCrash: jest.fn() },
    database: createDatabase(),
    DateTimePicker: 'DateTimePicker',
    filePicker: { pickFiles: jest.fn(), takePhoto: jest.fn() },
    fileSystem: createFileSystem(),
    network: { watchConnection: () => () => {} },
    notifications: createNotifications(),
    printer: { printToPdf: jest.fn(async () => 'file:/printed.pdf') },
    secureStore: {
      readSecret: async (key) => secrets.get(key) ?? null,
      writeSecret: async (key, value) => secrets.set(key, value),
      deleteSecret: async (key) => secrets.delete(key),
    },
    shareSheet: { shareFile: jest.fn(), shareText: jest.fn() },
    WebView: 'WebView',
  };
}
