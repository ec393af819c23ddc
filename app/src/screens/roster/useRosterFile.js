import '../../services/roster/textDecoderPolyfill.js';

import {
  assertFileSize,
  decodeRosterFile,
  MAX_IMPORT_BYTES,
  parseRosterInSteps,
} from '@daymoon/domain/import';
import { useEffect, useState } from 'react';

import { useClock } from '../../contexts/ClockContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useRecords, useStore } from '../../contexts/StoreContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { getImportPreference } from '../../services/roster/importPreference.js';
import { runInSlices, yieldToEventLoop } from '../../services/roster/runInSlices.js';

const INITIAL_STATE = {
  fileName: null,
  content: null,
  answers: null,
  roster: null,
  progress: null,
  error: null,
};

/**
 * Picks a file and parses it, again after each answer. Nothing is stored. `progress` is a number from
 * 0 to 1 while that takes noticeable time, and `null` otherwise.
 */
export function useRosterFile() {
  const { fileGateway } = useServices().adapters;
  const store = useStore();
  const { timeZone, today } = useClock();
  const shiftTemplates = useRecords('shiftTemplates');
  const [state, setState] = useState(INITIAL_STATE);
  // The system picker rejects a second call while it is open.
  const { runTask } = useExclusiveTask();
  const { content, answers } = state;

  useEffect(() => {
    if (!content) return undefined;
    const controller = new AbortController();
    function updateState(fields) {
      if (!controller.signal.aborted) setState((current) => ({ ...current, ...fields }));
    }
    runInSlices(parseRosterInSteps(content, { timeZone, today, answers, shiftTemplates }), {
      signal: controller.signal,
      onProgress: (progress) => updateState({ progress }),
    }).then(
      (roster) => updateState({ roster, progress: null }),
      (error) => updateState({ ...INITIAL_STATE, error }),
    );
    return () => controller.abort();
  }, [content, answers, shiftTemplates, timeZone, today]);

  async function decodeFile(file) {
    const decodingState = { ...INITIAL_STATE, fileName: file.name, progress: 0 };
    const setUnlessCancelled = (nextState) =>
      setState((current) => (current === decodingState ? nextState : current));
    setState(decodingState);
    try {
      assertFileSize(file.size);
      await yieldToEventLoop();
      const decodedContent = await decodeRosterFile(file);
      setUnlessCancelled({
        ...decodingState,
        content: decodedContent,
        answers: getImportPreference(store).answers,
      });
    } catch (error) {
      setUnlessCancelled({ ...INITIAL_STATE, error });
    }
  }

  async function chooseFile() {
    try {
      const file = await fileGateway.pickFile({ maxBytes: MAX_IMPORT_BYTES });
      if (file) decodeFile(file);
    } catch (error) {
      setState({ ...INITIAL_STATE, error });
    }
  }

  return {
    ...state,
    chooseFile: () => runTask(chooseFile),
    cancelImport: () => setState(INITIAL_STATE),
    addAnswers: (newAnswers) =>
      setState((current) => ({ ...current, answers: { ...current.answers, ...newAnswers } })),
  };
}
