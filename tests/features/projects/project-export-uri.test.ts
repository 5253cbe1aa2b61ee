import { getProjectExportUri } from '@/features/projects/project-export-uri';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';

it('numbers the files of projects whose titles give the same file name', () => {
  const services = createTestAppServices();
  const projects = ['Radio', 'Lamp', 'radio?'].map(title => createProject(services, { title }));

  const uris = projects.map(project => getProjectExportUri(services, project, 'pdf'));

  expect(uris.map(uri => decodeURIComponent(uri).split('/').pop())).toEqual([
    'Radio.pdf',
    'Lamp.pdf',
    'radio (2).pdf'
  ]);
});
