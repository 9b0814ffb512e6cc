import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { formatDate } from '@/core/base/format';
import { MAX_NOTE_LENGTH, type Survey } from '@/core/survey/survey';
import { Field } from '@/ui/Field';
import { messageOf, notifyError } from '@/ui/toast';
import { useChangeVenue } from '@/state/useVenue';

const PAUSE_MS = 500;

/** Saves itself as the user types, and on leaving. */
export function VenueNote({ venueId, note }: { venueId: string; note: Survey['note'] }): ReactElement {
  const changeVenue = useChangeVenue();
  const [draft, setDraft] = useState<string>();
  const [error, setError] = useState<string>();
  const isSaved = draft === undefined || draft.trim() === (note?.text ?? '');
  // An emptied box gives way to a note that arrives from an earlier visit.
  const [hadNote, setHadNote] = useState(note !== null);
  if (hadNote !== (note !== null)) {
    setHadNote(note !== null);
    if (draft?.trim() === '') setDraft(undefined);
  }

  const save = useEffectEvent((onFailure: (failure: unknown) => void): void => {
    if (isSaved) return;
    const text = draft.trim();
    const next = text ? { text, writtenAt: new Date().toISOString() } : null;
    changeVenue(venueId, ({ survey }) => ({ survey: { ...survey, note: next } })).then(
      () => setError(undefined),
      onFailure,
    );
  });
  useEffect(() => {
    const timer = setTimeout(() => save((failure) => setError(messageOf(failure))), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => save(notifyError), []);

  return (
    <Field
      label="Note on the venue"
      placeholder="House frequencies, LED walls, who to ask"
      multiline
      autoCorrect
      maxLength={MAX_NOTE_LENGTH}
      value={draft ?? note?.text ?? ''}
      onChangeText={setDraft}
      error={error}
      hint={note && isSaved ? `Saved ${formatDate(note.writtenAt)}` : 'It saves as you type'}
    />
  );
}
