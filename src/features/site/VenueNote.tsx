import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { AppState } from 'react-native';
import { formatDate } from '@/core/base/format';
import { MAX_NOTE_LENGTH, withNote, type Note } from '@/core/survey/survey';
import { keepDraft } from '@/services/drafts';
import { noteDraftKey } from '@/state/unfinished';
import { useChangeVenue } from '@/state/useVenue';
import type { Draft } from '@/storage/writeDraft';
import { Field } from '@/ui/Field';
import { notifyError } from '@/ui/toast';
import { messageOf } from '@/core/base/errors';

/** Counted from the first unsaved letter, so typing on does not put it off. */
const SAVE_AFTER_MS = 500;

export interface NoteHandle {
  /** Call it before changing the note from outside, or what was just typed would be saved over the change. */
  save(): Promise<void>;
}

interface Props {
  venueId: string;
  note: Note | null;
  ref: Ref<NoteHandle>;
}

/** Saves itself as the user types, and on leaving. */
export function VenueNote({ venueId, note, ref }: Props): ReactElement {
  const changeVenue = useChangeVenue();
  const draftKey = noteDraftKey(venueId);
  const stored = note?.text ?? '';
  const [typed, setTyped] = useState({ text: stored, isSaved: true });
  const [error, setError] = useState<string>();
  const unsent = useRef<string>(undefined);
  const drafted = useRef<string>(undefined);
  const lastWrite = useRef(Promise.resolve());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const [seen, setSeen] = useState(stored);
  if (seen !== stored) {
    setSeen(stored);
    if (typed.isSaved && typed.text.trim() !== stored) setTyped({ text: stored, isSaved: true });
  }

  async function write(sent: string): Promise<void> {
    unsent.current = undefined;
    const writtenAt = new Date().toISOString();
    try {
      await changeVenue(venueId, ({ survey }) => ({
        survey: withNote(survey, { text: sent, writtenAt }),
      }));
    } catch (failure) {
      unsent.current ??= sent;
      setError(messageOf(failure));
      throw failure;
    }
    if (drafted.current === sent) keepDraft(draftKey, undefined);
    setTyped((now) => (now.text === sent ? { ...now, isSaved: true } : now));
    setError(undefined);
  }

  function save(): Promise<void> {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (unsent.current !== undefined) lastWrite.current = write(unsent.current);
    return lastWrite.current;
  }

  function type(text: string): void {
    keepDraft(draftKey, { kind: 'note', venueId, text, writtenAt: new Date().toISOString() } satisfies Draft);
    drafted.current = text;
    unsent.current = text;
    setTyped({ text, isSaved: false });
    // The field shows a failure.
    timer.current ??= setTimeout(() => save().catch(() => undefined), SAVE_AFTER_MS);
  }

  useImperativeHandle(ref, () => ({ save }));
  const saveNow = useEffectEvent(() => void save().catch(notifyError));
  useEffect(() => {
    const leaving = AppState.addEventListener('change', saveNow);
    return () => {
      leaving.remove();
      saveNow();
    };
  }, []);

  return (
    <Field
      label="Note on the venue"
      placeholder="House frequencies, LED walls, who to ask"
      multiline
      autoCorrect
      maxLength={MAX_NOTE_LENGTH}
      value={typed.text}
      onChangeText={type}
      error={error}
      hint={note && typed.isSaved ? `Saved ${formatDate(note.writtenAt)}` : 'It saves as you type'}
    />
  );
}
