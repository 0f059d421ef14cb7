import type { UseFormReturnType } from '@mantine/form';
import type { EditableSession } from '@respite/core/editor/editor-api';
import { NEW_LISTING } from '../ListingFields';

export type SessionValues = Omit<EditableSession, 'id'> & { id?: string };
export type SessionForm = UseFormReturnType<SessionValues>;

export const NEW_SESSION: SessionValues = {
  ...NEW_LISTING,
  mediaKey: '',
  mediaType: 'video',
  mediaUrl: '',
  durationSec: 0,
  areas: [],
  traits: [],
  props: [],
  caution: null,
  notice: null,
  chapters: [],
  captions: [],
};
