CREATE INDEX ON profiles (home_branch_id) WHERE home_branch_id IS NOT NULL;
