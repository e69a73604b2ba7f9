const { randomUUID } = require('node:crypto');

const axios = require('axios');

/** The crewing office's system: a client of the integration API of a server from startServer. */
function createOffice(server) {
  const http = axios.create({
    baseURL: `${server.url}/integration/v1`,
    headers: { Authorization: `Bearer ${server.integrationKey}` },
    proxy: false,
  });

  async function sendRequest(method, url, data) {
    try {
      return (await http.request({ method, url, data })).data;
    } catch (error) {
      throw new Error(`${method} ${url} failed: ${JSON.stringify(error.response?.data ?? error.message)}`);
    }
  }

  /** Creates a record, or replaces the one with record.externalId. Resolves with it, with our id and its externalId. */
  async function putRecord(collection, { externalId = randomUUID(), ...fields }) {
    return { ...(await sendRequest('PUT', `/${collection}/${externalId}`, fields)), externalId };
  }

  return {
    sendRequest,
    putRecord,
    /** By default an approved seafarer with a new e-mail address, eligible for payslips and finance. */
    createUser: (fields) =>
      putRecord('users', {
        email: `${randomUUID()}@example.com`,
        role: 'seafarer',
        approvalStatus: 'approved',
        fullName: 'Rizky Pratama',
        rank: 'Second Officer',
        isPayslipEligible: true,
        isFinanceEligible: true,
        ...fields,
      }),
  };
}

module.exports = { createOffice };
