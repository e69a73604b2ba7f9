/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Payslip'][]>} */
export function fetchPayslips(api, config) {
  return api.get('/payslips', config);
}

/** @returns {Promise<Schemas['FinanceItem'][]>} */
export function fetchFinanceItems(api, config) {
  return api.get('/finance', config);
}

/**
 * @param {Schemas['PayslipMailRequest']} body
 * @returns {Promise<Schemas['PayslipMailResult']>}
 */
export function mailPayslip(api, payslipId, body, config) {
  return api.send('POST', `/payslips/${payslipId}/email`, body, config);
}
