import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { findPresetKey, getPreset, PanelCaption, PanelRow, ResultPanel } from '@features/pieces';

import { type FormValues, isFieldActive, TOTAL_FIELDS } from '../../domain/form-values';
import { parseForm } from '../../domain/parsed-form';
import { derivePieceDraft, type PieceDraft } from '../../domain/piece-draft';
import { formatProposals, type Proposals } from '../../domain/proposals';
import { formatSplitMismatch } from '../../domain/result-hints';
import { useEditor } from '../../hooks/use-editor';
import { FieldError } from '../field-error';
import { FormHint } from '../form-hint';
import { PanelField } from './panel-field';
import { PrimaryField } from './primary-field';

function TargetField({ draft }: { draft: PieceDraft }): ReactElement {
  const field = draft.kind === 'time' ? 'duration' : 'distance';
  const presetKey = findPresetKey(draft);

  return (
    <PanelRow>
      <PanelField field={field} className="pt-3.5">
        {presetKey && (
          <View className="absolute right-4 top-3">
            <PanelCaption text={`Counts as ${getPreset(presetKey).label}`} isPersonalBest={false} />
          </View>
        )}
        <FieldError fields={[field]} isOnPanel className="px-0 py-1" />
      </PanelField>
    </PanelRow>
  );
}

function IntervalTotalFields({
  values,
  proposals,
}: {
  values: FormValues;
  proposals: Proposals;
}): ReactElement {
  const fields = TOTAL_FIELDS.filter((field) => isFieldActive(values, field));

  return (
    <View>
      <PanelRow>
        {fields.map((field) => (
          <PanelField key={field} field={field} proposal={proposals[field]} />
        ))}
      </PanelRow>
      <FieldError fields={fields} isOnPanel className="bg-panel px-4 py-2" />
    </View>
  );
}

export function ResultFields(): ReactElement {
  const { form } = useEditor();
  const values = useWatch({
    control: form.control,
    compute: (formValues: FormValues) => formValues,
  });
  const draft = derivePieceDraft(parseForm(values));
  const proposals = formatProposals(draft);
  const splitMismatch = formatSplitMismatch(draft);
  const isInterval = values.kind === 'interval';

  return (
    <View>
      <ResultPanel>
        {!isInterval && values.isTargetEditable && <TargetField draft={draft} />}
        <PrimaryField draft={draft} proposals={proposals} />
        {isInterval && <IntervalTotalFields values={values} proposals={proposals} />}
        <PanelRow>
          {!isInterval && (
            <PanelField field="split" proposal={proposals.split} className="flex-[1.5]" />
          )}
          <PanelField
            field="rate"
            proposal={proposals.rate}
            className={isInterval ? '' : 'flex-[1.2]'}
          />
          <PanelField field="drag" />
        </PanelRow>
      </ResultPanel>
      {!isInterval && <FieldError fields={['split']} />}
      <FieldError fields={['rate']} />
      <FieldError fields={['drag']} />
      {splitMismatch !== null && <FormHint text={splitMismatch} className="pt-2" />}
    </View>
  );
}
