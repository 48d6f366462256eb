import { dequal } from 'dequal';
import * as v from 'valibot';

import type { CustomFitting } from '@/core/model/pipe';
import { ProjectSchema, type Project, type ProjectEdit } from '@/core/model/project';
import { DEFAULT_SETTINGS, SettingsSchema, type Settings } from '@/core/model/settings';
import type { Database } from '@/devices/database.types';

import { createQueue, inTransaction, prepareConnection } from './connection';
import { fittingFromRow, projectFromRows } from './fromRows';
import { readSummaries, type ProjectSummary } from './summaries';
import { readProjectRows, writeDifference, writeProjectRows, type ProjectRows, type Row } from './tables';
import { fittingRow, projectToRows } from './toRows';

interface StoredProject {
  project: Project;
  rows: ProjectRows;
}

/** All that is kept on the device. Calls run in turn, and each one that writes is one transaction. */
export class Store {
  private readonly enqueue = createQueue();
  /** The project in use, as last committed, so that an edit need not read it again. */
  private current: StoredProject | null = null;

  private constructor(private readonly database: Database) {}

  static async open(database: Database): Promise<Store> {
    await prepareConnection(database);
    return new Store(database);
  }

  listProjects(): Promise<ProjectSummary[]> {
    return this.enqueue(() => readSummaries(this.database));
  }

  loadProject(id: string): Promise<Project | null> {
    return this.enqueue(async () => (await this.read(id))?.project ?? null);
  }

  /** One that is damaged comes back as null, so that it does not keep the others from being read. */
  async loadProjects(ids: readonly string[]): Promise<(Project | null)[]> {
    const allRows = await this.enqueue(() => readProjectRows(this.database, ids));
    const outcomes = await Promise.allSettled(allRows.map(async (rows) => projectFromRows(rows)));
    return outcomes.map((outcome) => (outcome.status === 'fulfilled' ? outcome.value : null));
  }

  /** Stores projects whose ids are all new: every one of them, or none. */
  addProjects(projects: readonly Project[]): Promise<void> {
    const checkedRows = (project: Project): ProjectRows => projectToRows(v.parse(ProjectSchema, project));
    return this.write(() => writeProjectRows(this.database, [], projects.map(checkedRows)));
  }

  /** Applies the edit to the project as it stands when its turn comes, and writes only what that changed. */
  editProject(id: string, edit: ProjectEdit): Promise<Project> {
    return this.enqueue(async () => {
      const before = await this.read(id);
      if (!before) throw new Error('This project has been deleted.');
      const edited = edit(before.project);
      if (dequal(edited, before.project)) return before.project;

      const project = { ...edited, updatedAt: new Date().toISOString() };
      v.assert(ProjectSchema, project);
      const rows = projectToRows(project, before.rows);
      await inTransaction(this.database, async () => {
        await writeProjectRows(this.database, [before.rows], [rows]);
        const [earlier, later] = [before.project, project].map(({ customFittings }) => customFittings.map(fittingRow));
        await writeDifference(this.database, 'rememberedFittings', earlier, later);
      });
      this.current = { project, rows };
      return project;
    });
  }

  deleteProject(id: string): Promise<void> {
    return this.write(() => {
      this.current = null;
      return this.database.runAsync('DELETE FROM projects WHERE id = ?', [id]);
    });
  }

  /** The fitting dimensions last entered on this device, with which a new project starts. */
  rememberedFittings(): Promise<CustomFitting[]> {
    return this.enqueue(async () => (await this.selectAll('rememberedFittings')).map(fittingFromRow));
  }

  loadSettings(): Promise<Settings> {
    return this.enqueue(async () => {
      const saved = (await this.selectAll('settings')).map(({ id, value }) => [id, value]);
      return v.parse(SettingsSchema, { ...DEFAULT_SETTINGS, ...Object.fromEntries(saved) });
    });
  }

  saveSettings(settings: Settings): Promise<void> {
    const rows = Object.entries(settings).map(([id, value]) => ({ id, value }));
    return this.write(() => writeDifference(this.database, 'settings', [], rows));
  }

  private async read(id: string): Promise<StoredProject | null> {
    if (this.current?.project.id === id) return this.current;
    const [rows] = await readProjectRows(this.database, [id]);
    if (rows.projects.length === 0) return null;
    this.current = { project: projectFromRows(rows), rows };
    return this.current;
  }

  private selectAll(table: 'rememberedFittings' | 'settings'): Promise<Row[]> {
    return this.database.getAllAsync<Row>(`SELECT * FROM ${table}`, []);
  }

  private write(work: () => Promise<unknown>): Promise<void> {
    return this.enqueue(() => inTransaction(this.database, work));
  }
}
