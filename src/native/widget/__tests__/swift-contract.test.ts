import { PIECE_LIST_URL } from '@core/linking';
import { buildWidgetSnapshot } from '@features/widget/data/build-widget-snapshot';
import { buildPiece } from '@test/builders';
import { createInMemoryRepository } from '@test/in-memory-repository';

import appConfig from '../../../../app.json';
import { readSwiftSource } from './fixtures';

function listSwiftFields(structName) {
  const [, body] = readSwiftSource('WidgetSnapshot.swift').match(
    `struct ${structName}: Decodable {([^}]+)}`,
  );
  return [...body.matchAll(/(?:let|var) (\w+): (\w+)(\?)?/g)].map(
    ([, name, type, optionalMark]) => ({
      name,
      type,
      isOptional: Boolean(optionalMark),
    }),
  );
}

/** Returns a matcher for JSON that has exactly the fields of the Swift type. */
function createMatcher(swiftType) {
  if (swiftType === 'String') {
    return expect.any(String);
  }
  return Object.fromEntries(
    listSwiftFields(swiftType).map(({ name, type }) => [name, createMatcher(type)]),
  );
}

async function buildSnapshotOf(pieces) {
  const { repository } = await createInMemoryRepository(pieces);
  return buildWidgetSnapshot(repository, 'tenths');
}

describe('the Swift widget', () => {
  it('decodes exactly the fields of the snapshot', async () => {
    const snapshot = await buildSnapshotOf([buildPiece()]);

    expect(snapshot).toEqual(createMatcher('WidgetSnapshot'));
  });

  it('declares as optional each field that is null for an empty log', async () => {
    const optionalFields = listSwiftFields('WidgetSnapshot').filter(({ isOptional }) => isOptional);

    const snapshot = await buildSnapshotOf([]);

    expect(snapshot).toEqual(Object.fromEntries(optionalFields.map(({ name }) => [name, null])));
  });

  it("reads the app group of the app's entitlements", () => {
    const [appGroup] = appConfig.expo.ios.entitlements['com.apple.security.application-groups'];

    expect(readSwiftSource('SnapshotStore.swift')).toContain(`let appGroup = "${appGroup}"`);
  });

  it('opens the URL of the piece list', () => {
    expect(readSwiftSource('GlanceView.swift')).toContain(
      `.widgetURL(URL(string: "${PIECE_LIST_URL}"))`,
    );
  });
});
