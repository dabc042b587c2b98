import type { Category } from '@hk-life-q/rules';
import type { SearchQuery } from '@hk-life-q/rules/matching';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import {
  answers,
  articles,
  questions,
  searchEntries,
  users,
} from '../db/schema';
import { lexemeOf } from '../db/search-terms';
import {
  notBlocked,
  visible,
  visibleArticle,
  visibleById,
  type Sight,
} from '../db/visibility';
import { INDEX_ROW_LIMIT, type Pass } from './passes';

export type Audience = Sight & {
  category?: Category;
  /** Leaves out what only its author and administrators may see. */
  publicOnly?: true;
};

export type CandidateRow = [
  resultId: string,
  /** Empty unless the entry is an answer. */
  answerId: string,
  titleLength: string,
  isResolved: 't' | 'f',
  /** The query's terms that the entry holds. */
  vector: string,
];

const MAX_PASSES = 24;

const entry = (column: string): SQL => sql.raw(`entry.${column}`);

/** Null for an entry that the viewer may not see, and otherwise whether it is resolved. */
function standingOf(audience: Slots<Audience>): SQL {
  const id = entry('target_id');
  const question = and(
    eq(questions.id, entry('result_id')),
    visible('question', audience),
    audience.publicOnly && sql`${questions.visibility} = 'public'`,
  );
  // A hidden answer never gives a snippet, which could not be marked as hidden.
  const answer = and(
    eq(answers.id, id),
    visible('answer', audience),
    sql`${answers.visibility} = 'public'`,
  );
  const writer = and(
    eq(users.id, id),
    sql`${users.role} = 'writer' and ${users.status} = 'active'`,
    notBlocked(audience, users.id),
    audience.category && sql`${audience.category} = any(${users.expertise})`,
  );
  return sql`case
    when entry.result_group = 'questions' then case
      when entry.target_type = 'question' or (select true from ${answers} where ${answer})
      then (select ${questions.status} = 'resolved' from ${questions} where ${question}) end
    when entry.target_type = 'article' then
      (select false from ${articles} where ${and(eq(articles.id, id), visibleArticle(audience))})
    when entry.target_type = 'user' then (select false from ${users} where ${writer})
    when ${visibleById('post', id, audience)} then false
  end`;
}

// The conditions arrive inside one JSON value, which keeps the planner from choosing
// by guesswork and lets one prepared plan serve every search. `offset 0` keeps each
// step lazy, so visibility is checked only until the limit is reached.
const selectCandidates = prepared(
  (db, slots: Slots<Audience & { passes: string }>) =>
    db.select({ rows: sql<string | null>`found.rows` }).from(sql`
    (select * from rows from (json_to_recordset(${slots.passes}::text::json) as (
      "group" text, condition tsquery, lexemes text,
      "titleOnly" boolean, "scanLimit" int, "rowLimit" int
    )) limit ${sql.raw(String(MAX_PASSES))}) pass,
    lateral (
      with scanned as materialized (
        select * from (
          (select * from ${searchEntries} where result_group = pass."group" and pass."group" <> 'writers'
            order by seq desc limit pass."scanLimit")
          union all
          -- Writers are few among the members who share their names.
          select ${searchEntries}.* from ${users}
            join ${searchEntries} on target_id = ${users.id} and target_type = 'user'
            where pass."group" = 'writers' and pass."scanLimit" > 0 and ${users.role} = 'writer'
          offset 0
        ) newest
        where case when pass."titleOnly" then title_terms else title_terms || body_terms end @@ pass.condition
        limit pass."rowLimit"
      ), lexemes as materialized (select string_to_array(pass.lexemes, ' ') as asked)
      select string_agg(concat_ws(E'\\t',
        result_id, case when target_type = 'answer' then target_id::text else '' end, title_length, standing,
        ts_filter(setweight(title_terms, 'a', (select asked from lexemes)), '{a}')::text ||
          case when pass."titleOnly" then '' else
            ' ' || ts_filter(setweight(body_terms, 'a', (select asked from lexemes)), '{a}')::text end
      ), E'\\n') as rows
      from (
        select * from (
          select entry.*, ${standingOf(slots)} as standing from (
            select * from scanned
            union all
            (select * from (
              select * from ${searchEntries} where (title_terms || body_terms) @@ pass.condition
              limit ${sql.raw(String(INDEX_ROW_LIMIT))}
            ) indexed where seq <> all(array(select seq from scanned)) order by seq desc)
          ) entry offset 0
        ) judged where standing is not null limit pass."rowLimit"
      ) kept
    ) found`),
);

/** The visible entries of each pass, newest first, in one round trip. */
export async function readCandidates(
  db: Db,
  query: SearchQuery,
  audience: Audience,
  passes: Pass[],
): Promise<CandidateRow[][]> {
  const asked = passes.map(pass => ({
    ...pass,
    lexemes: query.terms
      .map(
        term =>
          `${lexemeOf(pass.group, term, true)} ${lexemeOf(pass.group, term, false)}`,
      )
      .join(' '),
  }));
  const found = await selectCandidates(db, {
    ...audience,
    passes: JSON.stringify(asked),
  });
  return found.map(
    ({ rows }) =>
      rows?.split('\n').map(row => row.split('\t') as CandidateRow) ?? [],
  );
}
