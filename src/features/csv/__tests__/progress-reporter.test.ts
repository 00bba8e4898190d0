import { createProgressReporter } from '../domain/progress-reporter';
import { buildConcept2Csv, buildPickedFile, planPickedFiles } from './fixtures';

const LARGE_FILE = buildPickedFile(buildConcept2Csv(...new Array(1000).fill({})));

describe('createProgressReporter', () => {
  it('reports once per time slice', async () => {
    const onProgress = jest.fn();
    const reportProgress = createProgressReporter(new AbortController().signal, onProgress);

    await reportProgress(0.1);
    jest.advanceTimersByTime(50);
    await reportProgress(0.2);
    await reportProgress(0.3);

    expect(onProgress.mock.calls).toEqual([[0.2]]);
  });

  it('stops the import once it is aborted', async () => {
    const controller = new AbortController();
    const reportProgress = createProgressReporter(controller.signal, jest.fn());

    const plan = planPickedFiles([LARGE_FILE], [], { reportProgress });
    controller.abort();

    await expect(plan).rejects.toThrow('The import was aborted');
  });
});

describe('the progress of several files', () => {
  it('rises without restarting', async () => {
    const ratios = [];

    await planPickedFiles([LARGE_FILE, LARGE_FILE], [], {
      reportProgress: async (ratio) => ratios.push(ratio),
    });

    expect(ratios).toEqual([...ratios].sort((a, b) => a - b));
    expect(ratios.at(-1)).toBeCloseTo(1, 1);
  });
});
