import { pressControl } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';

const mockLoadedPackages = [];

function mockLoadPackage(name) {
  mockLoadedPackages.push(name);
  return jest.requireActual(name);
}

jest.mock('ical.js', () => mockLoadPackage('ical.js'));
jest.mock('papaparse', () => mockLoadPackage('papaparse'));
jest.mock('read-excel-file/universal', () => mockLoadPackage('read-excel-file/universal'));

test('loads the file format libraries only when a roster screen opens', async () => {
  await renderApp();
  await pressControl('Shifts');
  expect(mockLoadedPackages).toEqual([]);

  await pressControl('Import roster');

  expect(mockLoadedPackages).toHaveLength(3);
});
