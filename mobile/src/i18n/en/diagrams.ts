import type { Translation } from '../translation';
import type { diagrams as vietnamese } from '../vi/diagrams';

export const diagrams: Translation<typeof vietnamese> = {
    findParts: 'Find parts',
    modelCaption: '{{years}} · Model code {{code}}',
    calloutNo: 'No. {{no}}',
    partCount: '{{count}} parts',
    partCount_one: '{{count}} part',
    diagramCount: '{{count}} diagrams',
    diagramCount_one: '{{count}} diagram',
    all: 'All',
    lines: {
        title: 'Parts diagrams',
        search: 'Find a bike: Vision 2019, K66…',
        choose: 'Choose a model line',
        emptyTitle: 'No model lines yet',
        emptyMessage: 'Diagrams are on their way. You can still find parts by name or number.'
    },
    models: {
        subtitle: 'Choose the generation',
        yearPrompt: 'Only know the year? Pick it here',
        allYears: 'Any year',
        findParts: 'Find {{modelLine}} parts',
        several: '{{count}} versions were made in {{year}}. Compare the engine size on the registration card.',
        years: 'Made {{years}}',
        code: 'Code {{code}}',
        mine: 'My bike',
        emptyTitle: 'This line has no diagrams yet',
        noMatchTitle: 'No such bike found',
        noMatchMessage: 'Try the line and a year, such as “Air Blade 2019”.'
    },
    groups: {
        search: 'Group, part name or number',
        emptyTitle: 'No diagrams yet',
        noMatchTitle: 'Not on this bike’s diagrams',
        noMatchMessage: 'Try another name, or search the whole catalog.'
    },
    viewer: {
        zoomIn: 'Zoom in',
        zoomOut: 'Zoom out',
        fullScreen: 'Full screen',
        exitFullScreen: 'Exit full screen',
        callout: 'No. {{no}}: {{name}}',
        locate: 'Show no. {{no}} on the drawing',
        imageFailed: 'The drawing did not load',
        hint: 'Tap a number on the drawing to see its part.',
        previous: 'Previous',
        next: 'Next',
        allGroups: 'Group {{position}}/{{total}}, see all groups'
    },
    rows: {
        fitted: '{{count}} fitted',
        inCart: '{{count}} in cart',
        unsold: 'No seller yet',
        superseded: 'Superseded',
        substitute: 'Substitute',
        substituteName: 'substitute {{partNo}}',
        ask: 'Ask a dealer',
        askAbout: 'Ask a dealer about {{name}}',
        selectMany: 'Select',
        selectAll: 'Select all',
        cancel: 'Cancel',
        selectedCount: '{{count}} selected',
        select: 'Select {{name}}',
        selectHint: 'Tap numbers on the drawing',
        addSelected: 'Add {{count}} parts · {{total}}',
        addSelected_one: 'Add {{count}} part · {{total}}'
    },
    bikes: {
        title: 'My bikes',
        invitationTitle: 'What do you ride?',
        invitation: 'Save it to see what fits',
        add: 'Add a bike',
        addMine: 'Add my bike',
        manage: 'Manage my bikes',
        saveModel: 'Save to my bikes',
        viewDiagrams: '{{count}} diagrams',
        viewDiagrams_one: '{{count}} diagram',
        chooseModel: 'Choose a bike',
        details: 'Bike details',
        nickname: 'Nickname',
        nicknamePlaceholder: 'For example: Work bike',
        year: 'Year',
        unknownYear: 'Not sure',
        primary: 'Primary bike',
        primaryHint: 'Shown on Home and preferred in search',
        makePrimary: 'Make primary',
        save: 'Save bike',
        saved: 'Bike saved',
        edit: 'Edit {{name}}',
        delete: 'Delete {{name}}',
        deleteTitle: 'Delete {{name}}?',
        deleteConfirm: 'Delete bike',
        emptyTitle: 'No bikes saved',
        emptyMessage: 'Save a bike once to open its diagrams quickly and see which parts fit.',
        guestNotice: 'These bikes are on this phone and join your account when you sign in.'
    },
    fitment: {
        fits: 'Fits your {{bike}}',
        fitsLine: 'Made for the {{line}}; ask about your year',
        notListed: 'Not listed for your {{bike}}',
        noBike: 'Compatible bikes',
        more: '+{{count}} more'
    },
    usages: {
        open: 'See on diagram',
        title: 'Used in {{count}} places',
        subtitle: 'Every model and group with this part',
        replaces: 'Replaces {{partNo}}'
    },
    reference: {
        title: 'Reference tables',
        tabs: {
            prefix: 'Prefixes',
            part: 'Parts',
            model: 'Model codes',
            substitute: 'Substitutes'
        },
        search: {
            prefix: 'Prefix, name or a whole number',
            part: 'Part name or number',
            model: 'Model code, name or year',
            substitute: 'Old or new part number'
        },
        sellerCount: '{{count}} sellers',
        sellerCount_one: '{{count}} seller',
        substitution: '{{partNo}} is replaced by {{substituteNo}}',
        currentNumber: 'Now sold as {{partNo}}',
        emptyTitle: 'No rows',
        emptyMessage: 'Type less, or look in another table.',
        explanation: 'How a {{maker}} number reads',
        segments: {
            component: 'Function and component',
            model: 'First used on',
            revision: 'Design revision',
            color: 'Color code',
            size: 'Size',
            finish: 'Color or finish'
        },
        modelNote: 'The model in a part number is not its fitment: many models share a part.'
    }
};
