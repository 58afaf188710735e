import type {TFunction} from 'i18next';
import type {ComponentType} from 'react';
import {InvitationCountPill} from '../../components/company/InvitationCountPill';
import {JoinRequestCountPill} from '../../components/members/JoinRequestCountPill';
import {SyncStatusPill} from '../../components/sync/SyncStatusPill';
import type {IconName} from '../../components/ui';
import type {RootRoutes} from '../../navigation/routes';
import type {Permission, Tone} from '../../types';
import {SubscriptionPill} from '../subscription/components/SubscriptionPill';

type RouteWithoutParams = {
  [Name in keyof RootRoutes]: undefined extends RootRoutes[Name] ? Name : never;
}[keyof RootRoutes];

export interface MoreRow {
  route: RouteWithoutParams;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Without one, every member has the row. */
  permission?: Permission;
  /** A live pill below the title. */
  Badge?: ComponentType;
}

export function listCompanyRows(t: TFunction): MoreRow[] {
  return [
    {
      route: 'Forms',
      icon: 'layoutTemplate',
      tone: 'violet',
      title: t('formBuilder.forms.title'),
      subtitle: t('formBuilder.forms.moreSubtitle'),
      permission: 'manageForms',
    },
    {
      route: 'Members',
      icon: 'users',
      tone: 'teal',
      title: t('members.title'),
      subtitle: t('members.moreSubtitle'),
      permission: 'manageMembers',
      Badge: JoinRequestCountPill,
    },
    {
      route: 'CompanySettings',
      icon: 'wrench',
      tone: 'pink',
      title: t('companySettings.title'),
      subtitle: t('companySettings.moreSubtitle'),
      permission: 'manageCompany',
    },
    {
      route: 'Companies',
      icon: 'building',
      tone: 'blue',
      title: t('companies.title'),
      subtitle: t('more.companies'),
      Badge: InvitationCountPill,
    },
  ];
}

export function listAccountRows(t: TFunction): MoreRow[] {
  return [
    {
      route: 'SyncStatus',
      icon: 'cloudUpload',
      tone: 'amber',
      title: t('syncStatus.title'),
      Badge: SyncStatusPill,
    },
    {
      route: 'Subscription',
      icon: 'creditCard',
      tone: 'green',
      title: t('subscription.title'),
      permission: 'logVisits',
      Badge: SubscriptionPill,
    },
    {
      route: 'Settings',
      icon: 'settings',
      tone: 'gray',
      title: t('settings.title'),
      subtitle: t('more.settings'),
    },
  ];
}
