const REFERENCE_COLUMNS = [
  'category_id',
  'goal_id',
  'asset_id',
  'direction_id',
];

const ADD_NEW_ROW_TO_TOTALS = `
  INSERT INTO movement_totals (period, reference_id, type, amount, fee, movement_count)
  VALUES
    ('all', NEW.reference_id, NEW.type, NEW.amount, coalesce(NEW.fee, 0), 1),
    (substr(NEW.local_date, 1, 7), NEW.reference_id, NEW.type, NEW.amount, coalesce(NEW.fee, 0), 1)
  ON CONFLICT DO UPDATE SET
    amount = amount + excluded.amount,
    fee = fee + excluded.fee,
    movement_count = movement_count + 1;`;

const OLD_ROW_TOTALS = `
  period IN ('all', substr(OLD.local_date, 1, 7))
  AND reference_id = OLD.reference_id AND type = OLD.type`;

const REMOVE_OLD_ROW_FROM_TOTALS = `
  UPDATE movement_totals SET
    amount = amount - OLD.amount,
    fee = fee - coalesce(OLD.fee, 0),
    movement_count = movement_count - 1
  WHERE ${OLD_ROW_TOTALS};
  DELETE FROM movement_totals WHERE ${OLD_ROW_TOTALS} AND movement_count = 0;`;

/** A released migration never changes, so it imports no list or limit. */
export const INITIAL_SCHEMA = [
  `CREATE TABLE categories (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('income', 'expense')),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    name_key TEXT NOT NULL,
    icon TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    preset_key TEXT,
    UNIQUE (kind, name_key)
  ) STRICT`,

  `CREATE TABLE goals (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 99999999999),
    deadline TEXT,
    color TEXT NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    created_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE assets (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    symbol TEXT NOT NULL UNIQUE CHECK (length(symbol) BETWEEN 2 AND 10),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    manual_price TEXT,
    manual_price_at TEXT,
    created_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE directions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    category TEXT NOT NULL CHECK (
      category IN ('stocks', 'funds', 'real_estate', 'business', 'education', 'other')
    ),
    purpose TEXT NOT NULL CHECK (length(purpose) <= 200),
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    created_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE movements (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 99999999999),
    occurred_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    instant INTEGER NOT NULL,
    note TEXT CHECK (length(note) <= 200),
    search_key TEXT,
    category_id TEXT REFERENCES categories (id),
    goal_id TEXT REFERENCES goals (id),
    asset_id TEXT REFERENCES assets (id),
    direction_id TEXT REFERENCES directions (id),
    quantity TEXT,
    unit_price TEXT,
    fee INTEGER CHECK (fee BETWEEN 0 AND 99999999999),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    reference_id TEXT GENERATED ALWAYS AS (
      coalesce(category_id, goal_id, asset_id, direction_id, '')
    ),
    CHECK (reference_id != '' OR type = 'adjust_in' OR type = 'adjust_out'),
    CHECK ((category_id IS NOT NULL) = (type = 'income' OR type = 'expense' OR type = 'refund')),
    CHECK ((goal_id IS NOT NULL) = (type = 'save_in' OR type = 'save_out' OR type = 'save_opening')),
    CHECK ((asset_id IS NOT NULL) = (type = 'crypto_buy' OR type = 'crypto_sell' OR type = 'crypto_opening')),
    CHECK ((direction_id IS NOT NULL) = (type = 'invest_in' OR type = 'invest_out' OR type = 'invest_opening')),
    CHECK ((quantity IS NOT NULL) = (asset_id IS NOT NULL)),
    CHECK ((unit_price IS NOT NULL) = (asset_id IS NOT NULL)),
    CHECK (coalesce(fee, 0) = 0 OR type = 'crypto_buy' OR type = 'crypto_sell')
  ) STRICT`,

  'CREATE INDEX movements_by_date ON movements (local_date, instant)',
  'CREATE INDEX movements_by_type ON movements (type, local_date, instant)',
  ...REFERENCE_COLUMNS.map(
    column =>
      `CREATE INDEX movements_by_${column}
       ON movements (${column}, type, local_date, instant)
       WHERE ${column} IS NOT NULL`,
  ),

  // A cache of movements. period is 'all' or a month; reference_id may be ''.
  `CREATE TABLE movement_totals (
    period TEXT NOT NULL,
    reference_id TEXT NOT NULL,
    type TEXT NOT NULL,
    amount INTEGER NOT NULL,
    fee INTEGER NOT NULL,
    movement_count INTEGER NOT NULL,
    PRIMARY KEY (period, reference_id, type)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER movements_after_insert AFTER INSERT ON movements
   BEGIN ${ADD_NEW_ROW_TO_TOTALS} END`,
  `CREATE TRIGGER movements_after_update AFTER UPDATE ON movements
   BEGIN ${REMOVE_OLD_ROW_FROM_TOTALS} ${ADD_NEW_ROW_TO_TOTALS} END`,
  `CREATE TRIGGER movements_after_delete AFTER DELETE ON movements
   BEGIN ${REMOVE_OLD_ROW_FROM_TOTALS} END`,

  // A cache of each asset's trades, which SQL cannot sum exactly.
  `CREATE TABLE positions (
    asset_id TEXT PRIMARY KEY REFERENCES assets (id) ON DELETE CASCADE,
    quantity TEXT NOT NULL,
    bought_quantity TEXT NOT NULL,
    bought_amount INTEGER NOT NULL,
    last_trade_instant INTEGER
  ) STRICT`,

  `CREATE TABLE reminder_schedules (
    notification_id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('daily', 'weekly')),
    next_fire TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE pending_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    settings_json TEXT NOT NULL
  ) STRICT`,
];
