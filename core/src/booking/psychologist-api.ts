import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, id, instant, listOf, requiredText, text } from '../api/fields';
import { MAX_PICTURE_BYTES } from '../catalog/drafts';

export const SPECIALTIES = [
  'stress',
  'burnout',
  'anxiety',
  'low-mood',
  'sleep',
  'relationships',
  'work-conflict',
  'self-esteem',
  'grief',
  'trauma',
  'parenting',
  'addiction',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

/** ISO 639-1 codes. */
// prettier-ignore
export const LANGUAGES = [
  'en', 'fr', 'de', 'es', 'it', 'pt', 'nl', 'pl', 'sv', 'ro', 'uk', 'ru', 'tr', 'ar', 'hi', 'zh', 'ja', 'ko',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const MAX_BIO_LENGTH = 600;

function choiceOf<const Value extends string>(values: readonly [Value, ...Value[]]) {
  return z
    .array(z.enum(values))
    .max(values.length)
    .overwrite((chosen) => [...new Set(chosen)]);
}

export const profileInput = z.object({
  displayName: requiredText(80),
  bio: text(MAX_BIO_LENGTH),
  specialties: choiceOf(SPECIALTIES),
  languages: choiceOf(LANGUAGES),
});
export type ProfileInput = Wire<typeof profileInput>;

export const profile = z.object({
  id,
  displayName: z.string(),
  bio: z.string(),
  specialties: z.array(z.enum(SPECIALTIES)),
  languages: z.array(z.enum(LANGUAGES)),
  photoUrl: z.string().nullable(),
});
export type Profile = Wire<typeof profile>;

const psychologist = profile.extend({ nextSlot: instant.nullable() });
export type Psychologist = Wire<typeof psychologist>;

export const psychologistApi = {
  list: endpoint({
    method: 'GET',
    path: '/psychologists',
    summary: 'Psychologists, each with their next free slot',
    access: ['member'],
    query: z.object({ cursor: id.optional() }),
    reply: listOf(psychologist),
  }),
  slots: endpoint({
    method: 'GET',
    path: '/psychologists/:id/slots',
    summary: 'Every slot that can be booked now',
    access: ['member'],
    params: byId,
    reply: listOf(z.object({ start: z.string() })),
  }),
  ownProfile: endpoint({
    method: 'GET',
    path: '/me/profile',
    summary: 'The profile that members see',
    access: ['psychologist'],
    reply: profile,
  }),
  saveProfile: endpoint({
    method: 'PUT',
    path: '/me/profile',
    summary: 'Change the profile that members see',
    access: ['psychologist'],
    body: profileInput,
    reply: profile,
  }),
  savePhoto: endpoint({
    method: 'PUT',
    path: '/me/profile/photo',
    summary: 'Replace the profile’s photo',
    access: ['psychologist'],
    uploadLimit: MAX_PICTURE_BYTES,
    reply: profile,
  }),
};
