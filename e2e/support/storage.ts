// Reaches the browser's SQLite from outside: the app under test is the production build, unchanged.

/**
 * Call it before the app loads. `interruptAt(n, how)` then makes the nth statement from now, counted from 0,
 * either fail or never run, and `wasInterrupted()` says whether that statement has come.
 */
export async function watchStatements(page) {
  await page.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      const { fault } = window;
      if (!fault || !message.data?.source || fault.statementsLeft-- !== 0) return send.call(this, message);
      if (fault.how === 'fail')
        send.call(this, { ...message, data: { ...message.data, source: 'SELECT * FROM a_full_disk' } });
    };
  });
  return {
    interruptAt: (statementsLeft, how) => page.evaluate((fault) => (window.fault = fault), { statementsLeft, how }),
    wasInterrupted: () => page.evaluate(() => window.fault.statementsLeft < 0),
  };
}

/** Stops SQLite dead partway through a commit, once it has overwritten `pages` pages of the database file itself. */
export async function stopInMidCommit(page, pages) {
  const [worker] = page.workers();
  await worker.evaluate((pagesLeft) => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    let journal;
    FileSystemSyncAccessHandle.prototype.write = function (...parameters) {
      journal ??= this;
      if (this === journal || pagesLeft-- > 0) return write.apply(this, parameters);
      new BroadcastChannel('stopped').postMessage(true);
      for (;;);
    };
  }, pages);
  await page.evaluate(() => {
    window.stopped = new Promise((resolve) => (new BroadcastChannel('stopped').onmessage = () => resolve(true)));
  });
  return () => page.evaluate(() => window.stopped);
}

/** Leaves the app, then overwrites the start of its database file where `header` is given. Returns the file's bytes. */
export async function databaseFile(page, header) {
  await page.goto('/metadata.json');
  return page.evaluate(async (header) => {
    // Each of SQLite's files is stored behind one sector that holds its name.
    const SECTOR = 4096;
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      if ((await handle.getFile()).size <= SECTOR) continue;
      if (header) {
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: SECTOR, data: header });
        await stream.close();
      }
      return new Uint8Array(await (await handle.getFile()).arrayBuffer()).join();
    }
  }, header);
}
