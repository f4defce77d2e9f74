-- These were estimates worked out from stock_moves, so nothing is lost.
ALTER TABLE stock_levels DROP lasts_days, DROP use_ceiling, DROP use_days;
