import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

export function aQuestion(changes = {}) {
  return {
    id: randomUUID(),
    category: 'housing',
    title: '業主唔肯退按金點算',
    body: '退租已經兩個月，業主一直話要再驗樓，想問下一步可以點做。',
    images: [],
    ...changes,
  };
}

export function anAnswer(changes = {}) {
  return {
    id: randomUUID(),
    body: '先以書面要求業主在指定日期前退還，並保留所有相片和對話紀錄。',
    ...changes,
  };
}

export const ask = (asker, changes = {}) =>
  asker.ok('POST /questions', aQuestion(changes));
export const answer = (writer, question, changes = {}) =>
  writer.ok(`POST /questions/${question.id}/answers`, anAnswer(changes));
export const pick = (asker, question, picked) =>
  asker.ok(`PUT /questions/${question.id}/best-answer`, {
    answerId: picked.id,
  });
export const idsOf = page => page.items.map(item => item.id);

export function aPicture(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
