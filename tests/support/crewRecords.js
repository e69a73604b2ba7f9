import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';
import { toFormData } from 'axios';

import { createFormatters } from '../../src/i18n/formatters';
import { getSamplePath } from './media';
import { getDateFromToday } from './testApp';

/** Returns the date as the English app shows it. */
export function formatDateFromToday(dayCount) {
  return createFormatters({ language: 'en' }).formatDate(getDateFromToday(dayCount));
}

export function waitForReadiness(percent) {
  return waitFor(() => expect(screen.getByLabelText('Readiness')).toHaveTextContent(`${percent}%`));
}

/** Creates a user, with functions that put that user's records through the integration API. */
export async function createCrewMember({ office }, userFields) {
  const user = await office.createUser(userFields);
  const putRecord = (collection, fields) =>
    office.putRecord(collection, { userExternalId: user.externalId, ...fields });

  return {
    ...user,
    putRecord,
    putAssignment: (fields) =>
      putRecord('assignments', {
        vesselName: 'MV Selat Makassar',
        rank: 'Second Officer',
        port: 'Singapore',
        status: 'confirmed',
        plannedJoin: getDateFromToday(22),
        ...fields,
      }),
    putDocument: (type, remainingDayCount) =>
      putRecord('documents', {
        type,
        extracted: { number: 'X0482917', expiryDate: getDateFromToday(remainingDayCount) },
      }),
    putPassportWithScan: () =>
      office.sendRequest(
        'PUT',
        `/documents/${randomUUID()}`,
        toFormData({
          userExternalId: user.externalId,
          type: 'passport',
          extracted: JSON.stringify({ number: 'X0482917', expiryDate: getDateFromToday(1600) }),
          files: createReadStream(getSamplePath('passport-1.jpg')),
        }),
      ),
  };
}
