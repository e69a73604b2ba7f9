const dayjs = require('dayjs');

const LONG_NAME = 'Raden Mas Muhammad Hendrawan Kusumawardhana Prawirodirdjosan';
const LONG_VESSEL_NAME = 'MV Maran Gas Alexandroupolis Transoceanic Endeavour Explorer';

const getDateFromToday = (dayCount) => dayjs().add(dayCount, 'day').format('YYYY-MM-DD');

/** Returns an assignment for the integration API, with 60-character names. */
function buildAssignment(fields) {
  return {
    vesselName: LONG_VESSEL_NAME,
    vesselType: 'Liquefied natural gas carrier',
    rank: 'Chief Electro-Technical Officer',
    port: 'Puerto General San Martín (Rosario)',
    status: 'confirmed',
    plannedJoin: getDateFromToday(22),
    ...fields,
  };
}

function buildCompletedAssignment() {
  const leg = {
    carrier: 'Garuda Indonesia',
    number: 'GA 89',
    bookingReference: 'HM4K9T',
    fromName: 'Amsterdam Schiphol',
    fromCode: 'AMS',
    toName: 'Jakarta Soekarno-Hatta',
    toCode: 'CGK',
    departureDate: getDateFromToday(1),
    departureTime: '16:40',
    departureTimeZone: 'Europe/Amsterdam',
    arrivalDate: getDateFromToday(2),
    arrivalTime: '12:20',
    arrivalTimeZone: 'Asia/Jakarta',
  };
  return buildAssignment({
    vesselName: 'MV Teluk Bayur',
    status: 'completed',
    plannedJoin: getDateFromToday(-240),
    plannedSignOff: getDateFromToday(-1),
    travelLegs: [leg],
  });
}

/**
 * Returns a scene for a state that the demo company lacks. It signs in as a new user with a 60-character name, and
 * opens screenName. records holds that user's records by collection of the integration API.
 */
function createCrewScene({ name, screenName, records, height }) {
  const email = `${name}@example.com`;
  return {
    name,
    email,
    height,
    async beforeSignIn({ office }) {
      const user = await office.createUser({ email, fullName: LONG_NAME, nationality: 'Indonesia' });
      for (const [collection, fieldSets] of Object.entries(records)) {
        for (const fields of fieldSets) {
          await office.putRecord(collection, { userExternalId: user.externalId, ...fields });
        }
      }
    },
    async run({ refresh, openScreen }) {
      await refresh();
      await openScreen(screenName);
    },
  };
}

module.exports = { buildAssignment, buildCompletedAssignment, createCrewScene, getDateFromToday, LONG_VESSEL_NAME };
