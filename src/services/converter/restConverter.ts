import {conversionJobSchema as reply} from '@loopling/contract';
import type {Api} from '../api/client';
import type {Converter} from './converter';

export const restConverter = ({request, upload}: Api): Converter => ({
  upload,
  start: (body, signal) => request({method: 'POST', path: '/convert', body, reply, signal}),
  job: (id, signal) => request({method: 'GET', path: `/convert/${id}`, reply, signal}),
  markSaved: (id, patternId) =>
    request({method: 'POST', path: `/convert/${id}/saved`, body: {patternId}}),
  discard: id => request({method: 'DELETE', path: `/convert/${id}`}),
});
