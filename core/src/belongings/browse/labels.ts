import type { Condition, Confidence, Status } from '../../schemas';

export const STATUS_LABELS: Record<Status, string> = {
  active: 'Active',
  stored: 'Stored',
  lent: 'Lent',
  for_sale: 'For sale',
  sold: 'Sold',
  donated: 'Donated',
  archived: 'Archived',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  low: 'Low confidence',
  med: 'Medium confidence',
  high: 'High confidence',
};
