import { seedBeats } from '../../../dev/sampleBeats';
import type { TestSample } from '../../../dev/testing/testBeatFiles';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  createApplication,
  startApplication,
} from '../../app/createApplication';
import type { Beat } from '../../core/beat';
import type { StoredValues } from '../../storage/keyValueStorage';

interface InstallationOptions {
  beats?: Beat[];
  samples?: TestSample[];
  /** Stored after `beats`. */
  values?: StoredValues;
  isPro?: boolean;
}

/** The whole application on fakes, as installed on one phone. */
export async function launchInstallation({
  beats = [],
  samples = [],
  values = {},
  isPro = true,
}: InstallationOptions = {}) {
  const services = createTestServices();
  const { documentPicker, fileSystem, share, storage } = services;
  if (isPro) {
    services.billing.grantPlan('lifetime');
  }
  await seedBeats(storage, beats);
  await storage.setMany(values);
  const application = createApplication(services);
  const { beatFiles, library, sampleStore } = application;
  await startApplication(application);
  for (const { id, bytes } of samples) {
    await fileSystem.appendFile('/cache/sample', bytes);
    await sampleStore.addFile('/cache/sample', id);
  }

  async function prepareImport(bytes: Uint8Array) {
    const job = beatFiles.createImportJob(
      documentPicker.addDocument('file', bytes),
    );
    await job.prepare();
    return job;
  }

  return {
    ...application,
    services,
    prepareImport,
    listNames: () => library.store.getState().entries.map(({ name }) => name),
    readAllBeats: () =>
      Promise.all(
        library.store.getState().entries.map(({ id }) => library.readBeat(id)),
      ),
    /** Sends one beat or, without `beatId`, a backup, and returns what the recipient gets. */
    async sendFile(beatId?: string) {
      const job = beatFiles.createSendJob(beatId);
      await job.send();
      return { ...job.store.getState(), ...share.shares.at(-1)?.[0]! };
    },
    async importFile(bytes: Uint8Array) {
      const job = await prepareImport(bytes);
      const plan = job.store.getState().result;
      if (plan !== undefined) {
        await job.start(job.select(plan, isPro));
      }
      await job.close();
      return {
        plan,
        failure: job.store.getState().failure,
        ...job.getTotals(),
      };
    },
  };
}

export type Installation = Awaited<ReturnType<typeof launchInstallation>>;
