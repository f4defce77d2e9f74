import { prepared, queryRow, sql, when } from '../../../db/query.js';
import { hashToken } from './hashToken.js';

const staffColumn = membershipId => sql`, (
  SELECT json_build_object(
    'id', m.id, 'profileId', m.profile_id, 'name', m.staff_name, 'role', m.role,
    'tenantId', m.tenant_id, 'branchId', m.branch_id,
    'tenant', (
      SELECT json_build_object(
        'id', t.id, 'name', t.name, 'country', t.country, 'currency', t.currency, 'deliveryEnabled', t.delivery_enabled,
        'locationSecurity', t.location_security, 'discountLimitPercent', t.discount_limit_percent::text,
        'pricesIncludeTax', t.prices_include_tax, 'cashRounding', t.cash_rounding::text)
      FROM tenants t WHERE t.id = m.tenant_id),
    'branches', (
      SELECT json_agg(json_build_object(
        'id', b.id, 'tenantId', b.tenant_id, 'name', b.name, 'timeZone', b.time_zone,
        'lat', b.lat, 'lng', b.lng, 'radiusM', b.radius_m))
      FROM branches b WHERE b.tenant_id = m.tenant_id AND (m.branch_id IS NULL OR b.id = m.branch_id)))
  FROM memberships m WHERE m.id = ${membershipId} AND m.profile_id = s.profile_id AND m.active) AS staff`;

/** The one place that turns a token and a membership id into person, tenant, branches and role. */
export const findCaller = (token, membershipId) =>
  queryRow(
    prepared(sql`
    SELECT (
      SELECT json_build_object(
        'id', p.id, 'sessionId', s.id, 'email', p.email, 'fullName', p.full_name,
        'language', p.language, 'timeZone', p.time_zone, 'homeBranchId', p.home_branch_id)
      FROM profiles p WHERE p.id = s.profile_id) AS person
      ${when(membershipId, staffColumn(membershipId))}
    FROM sessions s WHERE s.token_hash = ${hashToken(token)} AND s.expires_at > now()`),
  );
