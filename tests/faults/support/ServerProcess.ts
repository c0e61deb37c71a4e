import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { Agent } from 'node:http';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

import axios from 'axios';

import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = join(__dirname, '../../../server');
const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv/bin/python');
const LOG_PATH = join(SERVER_DIRECTORY, 'var', `${basename(expect.getState().testPath!, '.test.ts')}.log`);

const runCommand = promisify(execFile);

/** The development server, in its own process and on its own database. It keeps its Unix socket across restarts. */
export class ServerProcess {
  private readonly databaseName = `ajour_faults_${randomBytes(6).toString('hex')}`;
  private readonly mediaDirectory = join(SERVER_DIRECTORY, 'var', this.databaseName);
  /** A killed server leaves its temporary files behind. */
  private readonly temporaryDirectory = join(tmpdir(), this.databaseName);
  private readonly processOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(this.databaseName),
      DEV_DATABASE_URL: getDatabaseUrl(this.databaseName),
      TMPDIR: this.temporaryDirectory,
    },
  };
  private childProcess?: ChildProcess;
  readonly socketPath = join(this.temporaryDirectory, 'api.sock');
  /** Reaches the server without a proxy. */
  readonly http = axios.create({
    baseURL: 'http://localhost',
    socketPath: this.socketPath,
    httpAgent: new Agent({ keepAlive: false }),
  });

  async createDatabase() {
    await mkdir(this.temporaryDirectory);
    await mkdir(this.mediaDirectory, { recursive: true });
    await writeFile(LOG_PATH, '');
    await this.executeSql(`CREATE DATABASE ${this.databaseName} ENCODING 'UTF8' TEMPLATE template0`, 'postgres');
    await runCommand(PYTHON_PATH, ['-m', 'alembic', 'upgrade', 'head'], this.processOptions);
  }

  async deleteData() {
    await rm(this.mediaDirectory, { recursive: true, force: true });
    await rm(this.temporaryDirectory, { recursive: true, force: true });
    await this.executeSql(`DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`, 'postgres');
  }

  async startProcess() {
    const logFile = await open(LOG_PATH, 'a');
    const command = ['-m', 'uvicorn', '--factory', 'dev.app:create_dev_app', '--uds', this.socketPath];
    this.childProcess = spawn(PYTHON_PATH, command, {
      ...this.processOptions,
      stdio: ['ignore', logFile.fd, logFile.fd],
    });
    await logFile.close();
    const { childProcess } = this;
    await waitUntil(() => childProcess.exitCode ?? this.http.get('/health'));
    if (childProcess.exitCode !== null) throw new Error(`the server exited during its start; see ${LOG_PATH}`);
  }

  async killProcess() {
    if (this.childProcess?.kill('SIGKILL')) await once(this.childProcess, 'exit');
  }

  terminateDatabaseConnections() {
    return this.executeSql(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`);
  }

  /** Fails the commit of every new message. Returns the function that ends the fault. */
  async failCommits() {
    await this.executeSql(`
      CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE disk_full; END $$;
      CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON messages DEFERRABLE INITIALLY DEFERRED
      FOR EACH ROW EXECUTE FUNCTION fail_commit()`);
    return () => this.executeSql('DROP FUNCTION fail_commit CASCADE');
  }

  /** Replaces the media directory with a file, so that every write fails. Returns the function that ends the fault. */
  async failMediaStore() {
    const movedDirectory = `${this.mediaDirectory}.moved`;
    await rename(this.mediaDirectory, movedDirectory);
    await writeFile(this.mediaDirectory, '');
    return async () => {
      await rm(this.mediaDirectory);
      await rename(movedDirectory, this.mediaDirectory);
    };
  }

  executeSql(sql: string, databaseName = this.databaseName) {
    return runCommand('psql', ['--no-psqlrc', '--dbname', getDatabaseUrl(databaseName), '--command', sql]);
  }
}

function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DEV_DATABASE_URL ?? 'postgresql:///');
  url.pathname = databaseName;
  return url.href;
}
