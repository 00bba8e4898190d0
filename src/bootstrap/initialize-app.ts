import { loadAsync as loadFonts } from 'expo-font';

import { initializeDatabase } from '@core/database';
import type { AppServices } from '@core/services';
import { FONT_ASSETS } from '@core/theme';
import { createPieceRepository, createSamplePieces, type PieceRepository } from '@features/pieces';
import { getPreferences, loadPreferences, updatePreferences } from '@features/preferences';

/** Loads what the first screen needs, and seeds the samples on first launch. */
export async function initializeApp(services: AppServices): Promise<PieceRepository> {
  const [connection] = await Promise.all([
    services.openDatabase(),
    loadPreferences(),
    loadFonts(FONT_ASSETS),
  ]);
  const repository = createPieceRepository(await initializeDatabase(connection));

  if (!getPreferences().samplesSeeded) {
    // Seeding requires an empty database, so a crash between these two steps cannot double them.
    await repository.seedSamplePieces(createSamplePieces(new Date()));
    await updatePreferences({ samplesSeeded: true });
  }
  return repository;
}
