import { expectIndexesDeclared } from './indexes';
import { isolatedProject } from './project';

/** An isolated project for one test file, whose queries must all have their indexes. Call it at the top of the file. */
export function testServer(adapters) {
  const server = isolatedProject(adapters);
  afterEach(() => server.setTime());
  afterAll(async () => {
    await server.db.terminate();
    await expectIndexesDeclared(server.projectId);
  });
  return server;
}
